from karatline.catalogue_import.columns import Column
from karatline.schemas import Schema

MAX_REPORTED_ERROR_COUNT = 100


class RowError(Schema):
    row: int
    column: Column | None
    message: str


class ImportReport(Schema):
    """With any error nothing is written, and both counts are 0."""

    created_count: int
    updated_count: int
    errors: list[RowError]
    has_more_errors: bool
    new_collections: list[str]
    ignored_columns: list[str]
