"""Create the rates, the supplier settings, the collections and the designs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, ENUM, TSVECTOR

revision = "0002"
down_revision = "0001"

PURITY = ENUM("22K", "18K", "14K", "925", name="purity", create_type=False)
MAKING_TYPE = ENUM("perGram", "perPiece", name="making_type", create_type=False)
CATEGORY = ENUM(
    *("ring", "chain", "bangle", "earring", "pendant", "necklace", "other"),
    name="design_category",
    create_type=False,
)
FILTER_COLUMNS = ["active", "category", "purity", "is_new_arrival"]

# Stored names and queries go through the same functions, so they always agree on what a word is.
# Separators are listed explicitly: [[:punct:]] also matches the vowel marks of Indic scripts.
# Chinese and Japanese are written without spaces, so each of their characters is a word.
SEARCH_FUNCTIONS = [
    r"""
    CREATE FUNCTION split_search_words(input text) RETURNS text[]
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN array_remove(
        regexp_split_to_array(
            regexp_replace(
                translate(lower(unaccent('unaccent', normalize(input, NFKD))), '''', ''),
                '[\u3040-\u30ff\u4e00-\u9fff]', ' \& ', 'g'
            ),
            '[\u0001-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u00bf'
            '\u060c\u0964\u0965\u2000-\u2bff\u3000-\u303f]+'
        ),
        ''
    )
    """,
    """
    CREATE FUNCTION make_search_key(input text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN left(array_to_string(split_search_words(input), ''), 40)
    """,
]

# Every writer takes this lock before any row lock, so that updates of the shared collection
# counts cannot deadlock.
LOCK_FUNCTION = """
    CREATE FUNCTION lock_design_writes() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        PERFORM pg_advisory_xact_lock(TG_RELID::bigint);
        RETURN NULL;
    END $$
"""

# Replaces only the outdated rows of collection_designs, and counts those that it replaces.
# EXECUTE plans the deletion on each call: a plan cached for one design is quadratic for an import.
INDEX_FUNCTION = """
    CREATE FUNCTION index_designs() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF TG_OP = 'UPDATE' THEN
            EXECUTE '
                WITH removed AS (
                    DELETE FROM collection_designs AS c USING written_designs AS w
                    WHERE c.design_id = w.id AND (
                        c.collection_id <> ALL (w.collection_ids)
                        OR (c.created_at, c.net_weight, c.active) <>
                            (w.created_at, w.net_weight, w.active)
                        OR (c.category, c.purity, c.is_new_arrival) <>
                            (w.category, w.purity, w.is_new_arrival)
                    )
                    RETURNING c.collection_id, c.active
                )
                UPDATE collections SET design_count = design_count - row_count
                FROM (
                    SELECT collection_id, count(*) AS row_count
                    FROM removed WHERE active GROUP BY collection_id
                ) AS counts
                WHERE id = collection_id';
        END IF;

        WITH added AS (
            INSERT INTO collection_designs (
                collection_id, design_id, created_at, net_weight,
                active, category, purity, is_new_arrival
            )
            SELECT unnest(collection_ids), id, created_at, net_weight,
                active, category, purity, is_new_arrival
            FROM written_designs
            ON CONFLICT DO NOTHING
            RETURNING collection_id, active
        )
        UPDATE collections SET design_count = design_count + row_count
        FROM (
            SELECT collection_id, count(*) AS row_count
            FROM added WHERE active GROUP BY collection_id
        ) AS counts
        WHERE id = collection_id;

        INSERT INTO design_name_words (word)
        SELECT DISTINCT word
        FROM written_designs, unnest(tsvector_to_array(name_vector)) AS word
        ON CONFLICT DO NOTHING;

        RETURN NULL;
    END $$
"""

TOUCH_FUNCTION = """
    CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        NEW.updated_at = clock_timestamp();
        RETURN NEW;
    END $$
"""

TRIGGERS = [
    """
    CREATE TRIGGER lock_writes BEFORE INSERT OR UPDATE ON designs
    FOR EACH STATEMENT EXECUTE FUNCTION lock_design_writes()
    """,
    """
    CREATE TRIGGER index_inserted AFTER INSERT ON designs
    REFERENCING NEW TABLE AS written_designs
    FOR EACH STATEMENT EXECUTE FUNCTION index_designs()
    """,
    """
    CREATE TRIGGER index_updated AFTER UPDATE ON designs
    REFERENCING NEW TABLE AS written_designs
    FOR EACH STATEMENT EXECUTE FUNCTION index_designs()
    """,
    """
    CREATE TRIGGER set_updated_at BEFORE UPDATE ON designs
    FOR EACH ROW EXECUTE FUNCTION set_updated_at()
    """,
]


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    for enum_type in (PURITY, MAKING_TYPE, CATEGORY):
        enum_type.create(op.get_bind())
    for statement in SEARCH_FUNCTIONS:
        op.execute(statement)
    create_rate_tables()
    create_collection_table()
    create_design_table()
    create_index_tables()
    for statement in (LOCK_FUNCTION, INDEX_FUNCTION, TOUCH_FUNCTION, *TRIGGERS):
        op.execute(statement)


def create_rate_tables() -> None:
    op.create_table(
        "metal_rates",
        sa.Column("purity", PURITY, primary_key=True),
        sa.Column("rate_per_gram", sa.Numeric(10, 2), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rate_per_gram > 0", name="rate_is_positive"),
    )
    op.create_table(
        "rate_changes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("purity", PURITY, nullable=False),
        sa.Column("rate_per_gram", sa.Numeric(10, 2), nullable=False),
        sa.Column("author_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_rate_changes_newest", "purity", "changed_at"),
    )
    op.create_table(
        "supplier_settings",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("default_making_type", MAKING_TYPE, nullable=False),
        sa.CheckConstraint("id = 1", name="supplier_is_single_row"),
        sa.CheckConstraint("currency ~ '^[A-Z]{3}$'", name="currency_is_code"),
    )


def create_collection_table() -> None:
    op.create_table(
        "collections",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("cover_image_url", sa.String()),
        sa.Column("sort_order", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("active", sa.Boolean(), nullable=False, server_default="true"),
        sa.Column("design_count", sa.Integer(), nullable=False, server_default="0"),
        sa.CheckConstraint("name <> ''", name="collection_has_name"),
    )
    op.create_index("ix_collections_name", "collections", [sa.text("lower(name)")], unique=True)


def create_design_table() -> None:
    op.create_table(
        "designs",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("design_no", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("collection_ids", ARRAY(sa.Uuid()), nullable=False, server_default="{}"),
        sa.Column("category", CATEGORY, nullable=False),
        sa.Column("purity", PURITY, nullable=False),
        sa.Column("gross_weight", sa.Numeric(8, 3), nullable=False),
        sa.Column("net_weight", sa.Numeric(8, 3), nullable=False),
        sa.Column("stone_details", sa.String(), nullable=False, server_default=""),
        sa.Column("making_charge", sa.Numeric(10, 2), nullable=False),
        sa.Column("making_type", MAKING_TYPE, nullable=False),
        sa.Column("sizes", ARRAY(sa.Text()), nullable=False, server_default="{}"),
        sa.Column("image_urls", ARRAY(sa.Text()), nullable=False, server_default="{}"),
        sa.Column("is_new_arrival", sa.Boolean(), nullable=False, server_default="true"),
        sa.Column("active", sa.Boolean(), nullable=False, server_default="true"),
        *(
            sa.Column(
                name, sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
            )
            for name in ("created_at", "updated_at")
        ),
        sa.Column(
            "thumbnail_url",
            sa.Text(),
            sa.Computed("replace(image_urls[1], '/media/', '/media/thumbnails/')"),
        ),
        sa.Column("search_key", sa.Text(collation="C"), sa.Computed("make_search_key(design_no)")),
        sa.Column(
            "name_vector", TSVECTOR(), sa.Computed("array_to_tsvector(split_search_words(name))")
        ),
        sa.CheckConstraint("design_no ~ '^[^a-z]+$'", name="design_no_is_uppercase"),
        sa.CheckConstraint("name <> ''", name="design_has_name"),
        sa.CheckConstraint("net_weight > 0", name="net_weight_is_positive"),
        sa.CheckConstraint("net_weight <= gross_weight", name="net_weight_within_gross"),
        sa.CheckConstraint("making_charge >= 0", name="making_charge_is_not_negative"),
        sa.CheckConstraint("cardinality(image_urls) <= 8", name="image_count_within_limit"),
        sa.Index("ix_designs_design_no", "design_no", unique=True),
        sa.Index("ix_designs_newest", "created_at", "id", *FILTER_COLUMNS),
        sa.Index("ix_designs_weight", "net_weight", "id", *FILTER_COLUMNS),
        sa.Index("ix_designs_filters", *FILTER_COLUMNS),
        sa.Index("ix_designs_updated_at", "updated_at"),
        sa.Index(
            "ix_designs_key_trigrams",
            "search_key",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
        ),
        sa.Index("ix_designs_name_vector", "name_vector", postgresql_using="gin"),
        sa.Index("ix_designs_collection_ids", "collection_ids", postgresql_using="gin"),
    )
    op.create_index(
        "ix_designs_key", "designs", [sa.text("length(search_key)"), "search_key", "id"]
    )


def create_index_tables() -> None:
    op.create_table(
        "collection_designs",
        sa.Column("design_id", sa.Uuid(), sa.ForeignKey("designs.id"), primary_key=True),
        sa.Column(
            "collection_id",
            sa.Uuid(),
            sa.ForeignKey("collections.id", name="collection_exists"),
            primary_key=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("net_weight", sa.Numeric(8, 3), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("category", CATEGORY, nullable=False),
        sa.Column("purity", PURITY, nullable=False),
        sa.Column("is_new_arrival", sa.Boolean(), nullable=False),
        *(
            sa.Index(name, "collection_id", sort_column, "design_id", *FILTER_COLUMNS)
            for name, sort_column in (
                ("ix_collection_designs_newest", "created_at"),
                ("ix_collection_designs_weight", "net_weight"),
            )
        ),
    )
    op.create_table(
        "design_name_words",
        sa.Column("word", sa.Text(collation="C"), primary_key=True),
        sa.Index("ix_design_name_words_spelling", "word", postgresql_where="word !~ '[0-9]'"),
    )


def downgrade() -> None:
    op.execute(
        "DROP TABLE design_name_words, collection_designs, designs, collections,"
        " supplier_settings, rate_changes, metal_rates"
    )
    op.execute(
        "DROP FUNCTION set_updated_at, index_designs, lock_design_writes,"
        " make_search_key, split_search_words"
    )
    op.execute("DROP TYPE design_category, making_type, purity")
