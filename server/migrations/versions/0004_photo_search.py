"""Image features and the queue of images that need them."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

# A trigger, so that an image is queued in the transaction of its design, whatever writes it.
QUEUE_FUNCTION = """
    CREATE FUNCTION queue_design_images() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO image_index_jobs (image_url)
        SELECT url FROM written_designs, unnest(image_urls) AS url
        WHERE NOT EXISTS (SELECT FROM image_features WHERE image_url = url)
        ON CONFLICT DO NOTHING;
        RETURN NULL;
    END $$
"""


def upgrade() -> None:
    op.create_table(
        "image_index_jobs",
        sa.Column("image_url", sa.String, primary_key=True),
        sa.Column(
            "available_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default=sa.func.now(),
            index=True,
        ),
        sa.Column("attempt_count", sa.Integer, nullable=False, server_default="0"),
    )
    op.create_table(
        "image_features",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("image_url", sa.String, nullable=False, unique=True, index=True),
        sa.Column("appearance", sa.LargeBinary, nullable=False),
        sa.Column("codes", sa.LargeBinary, nullable=False),
        sa.Column("keypoints", sa.LargeBinary, nullable=False),
        sa.Column("thumbnail", sa.LargeBinary, nullable=False),
    )
    op.execute(QUEUE_FUNCTION)
    for event in ("insert", "update"):
        op.execute(f"""
            CREATE TRIGGER queue_images_on_{event} AFTER {event} ON designs
            REFERENCING NEW TABLE AS written_designs
            FOR EACH STATEMENT EXECUTE FUNCTION queue_design_images()
        """)
    op.execute(
        "INSERT INTO image_index_jobs (image_url) SELECT DISTINCT unnest(image_urls) FROM designs"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION queue_design_images CASCADE")
    op.drop_table("image_features")
    op.drop_table("image_index_jobs")
