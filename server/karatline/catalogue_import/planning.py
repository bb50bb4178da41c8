"""Merge parsed rows with the stored catalogue and validate the result. Does no I/O."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any, cast
from uuid import UUID, uuid4

from pydantic import TypeAdapter, ValidationError
from pydantic_core import ErrorDetails

from karatline.catalogue.schemas import CollectionName, DesignCreate
from karatline.catalogue_import.columns import Column
from karatline.catalogue_import.errors import quote_text
from karatline.catalogue_import.rows import DesignRow
from karatline.catalogue_import.schemas import MAX_REPORTED_ERROR_COUNT, RowError
from karatline.database import get_current_time
from karatline.rates.models import MakingType

MAX_NEW_COLLECTION_COUNT = 200
COLLECTION_NAME_ADAPTER = TypeAdapter(CollectionName)

MESSAGES_BY_ERROR_TYPE = {
    "string_too_long": "Use at most {max_length} characters.",
    "too_long": "List at most {max_length} values.",
    "greater_than": "Enter a number above {gt}.",
    "greater_than_equal": "Enter a number of {ge} or more.",
    "less_than_equal": "Enter a number of at most {le}.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "value_error": "{error}.",
}


class DesignRecord(DesignCreate):
    created_at: datetime


@dataclass(frozen=True)
class StoredCatalogue:
    # Each design's values are keyed by their camelCase names, as a row's are.
    designs: Mapping[str, Mapping[str, Any]]
    collection_ids: Mapping[str, UUID]
    default_making_type: MakingType


@dataclass
class ImportPlan:
    created_count: int = 0
    updated_count: int = 0
    errors: list[RowError] = field(default_factory=list)
    new_collection_ids: dict[str, UUID] = field(default_factory=dict)
    # A DesignRecord as JSON for each design that is new or differs from the stored one.
    records: list[str] = field(default_factory=list)


def plan_import(
    rows: list[DesignRow], catalogue: StoredCatalogue, image_urls: Mapping[str, list[str]]
) -> ImportPlan:
    planner = Planner(catalogue, image_urls)
    for row in rows:
        planner.add_row(row)
        if len(planner.plan.errors) > MAX_REPORTED_ERROR_COUNT:
            break
    return planner.plan


class Planner:
    def __init__(self, catalogue: StoredCatalogue, image_urls: Mapping[str, list[str]]) -> None:
        self.plan = ImportPlan()
        self.catalogue = catalogue
        self.image_urls = image_urls
        self.start_time = get_current_time()
        self.collection_ids_by_key = {
            get_collection_key(name): collection_id
            for name, collection_id in catalogue.collection_ids.items()
        }

    def add_row(self, row: DesignRow) -> None:
        self.plan.errors += row.errors
        if not row.design_no:
            return
        stored_values = self.catalogue.designs.get(row.design_no)
        try:
            record = DesignRecord.model_validate(self.merge_values(row, stored_values))
        except ValidationError as error:
            self.add_validation_errors(row, error.errors())
            return
        if stored_values is None:
            self.plan.created_count += 1
        else:
            self.plan.updated_count += 1
        if stored_values is None or stored_values != record.model_dump(exclude={"created_at"}):
            self.plan.records.append(record.model_dump_json(by_alias=False))

    def merge_values(
        self, row: DesignRow, stored_values: Mapping[str, Any] | None
    ) -> dict[str, object]:
        values: dict[str, object] = {Column.MAKING_TYPE: self.catalogue.default_making_type}
        values.update(stored_values or {})
        values.update(row.values.items())
        # "Newest first" then lists the file's new designs in the file's order.
        values["createdAt"] = self.start_time - timedelta(microseconds=row.number)
        if Column.COLLECTIONS in values:
            names = cast(list[str], values.pop(Column.COLLECTIONS))
            ids = (self.resolve_collection(row, name) for name in names)
            values["collectionIds"] = [collection_id for collection_id in ids if collection_id]
        if row.design_no in self.image_urls:
            values["imageUrls"] = self.image_urls[row.design_no]
        return values

    def resolve_collection(self, row: DesignRow, name: str) -> UUID | None:
        key = get_collection_key(name)
        if key not in self.collection_ids_by_key:
            if message := self.check_new_collection(name):
                self.add_error(row, Column.COLLECTIONS, message)
                return None
            self.collection_ids_by_key[key] = self.plan.new_collection_ids[name] = uuid4()
        return self.collection_ids_by_key[key]

    def check_new_collection(self, name: str) -> str | None:
        """Return the reason why the import cannot create a collection called `name`, if any."""
        if re.search("[,;]", name):
            return (
                f"{quote_text(name)} could be one collection or several. Put | between "
                "collections, or create this one in the app first."
            )
        if len(self.plan.new_collection_ids) == MAX_NEW_COLLECTION_COUNT:
            return f"One import can create at most {MAX_NEW_COLLECTION_COUNT} collections."
        try:
            COLLECTION_NAME_ADAPTER.validate_python(name)
        except ValidationError as error:
            return describe_validation_error(error.errors()[0])
        return None

    def add_validation_errors(self, row: DesignRow, errors: list[ErrorDetails]) -> None:
        unreadable_columns = {error.column for error in row.errors}
        missing_columns = []
        for error in errors:
            name = error["loc"][0]
            column = Column.COLLECTIONS if name == "collectionIds" else Column(str(name))
            if column in unreadable_columns:
                continue
            if error["type"] == "missing":
                missing_columns.append(column)
            else:
                self.add_error(row, column, describe_validation_error(error))
        if missing_columns:
            labels = ", ".join(column.label for column in missing_columns)
            message = f"{row.design_no} is a new design, so it needs: {labels}."
            self.add_error(row, missing_columns[0], message)

    def add_error(self, row: DesignRow, column: Column, message: str) -> None:
        self.plan.errors.append(RowError(row=row.number, column=column, message=message))


def get_collection_key(name: str) -> str:
    return " ".join(name.casefold().split())


def describe_validation_error(error: ErrorDetails) -> str:
    is_text_too_long = error["type"] == "too_long" and isinstance(error["input"], str)
    template = MESSAGES_BY_ERROR_TYPE.get("string_too_long" if is_text_too_long else error["type"])
    return template.format(**error.get("ctx", {})) if template else f"{error['msg']}."
