"""The base class and the field types of every request and response body."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


class Schema(BaseModel):
    """A body with camelCase JSON names, which can be validated from a row or a table model."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class PatchSchema(Schema):
    """A partial update. Declare each field as `name: Type = OMITTED`.

    A field may then be left out, but may be null only if `Type` includes None.
    """

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the request holds, by their Python names."""
        return {name: getattr(self, name) for name in self.model_fields_set}


# A default factory keeps the default out of the OpenAPI document, where null would be invalid.
OMITTED: Any = Field(default_factory=lambda: None)


def reject_unstorable_text(value: object) -> object:
    """Refuse NUL and lone surrogates, which PostgreSQL cannot store."""
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise PydanticCustomError("text_invalid", "Contains a character that is not allowed")
    return value


def clean_text(value: object) -> object:
    value = reject_unstorable_text(value)
    return value.strip() if isinstance(value, str) else value


# Trimmed input text. Give each use a limit: `Annotated[Text, Field(max_length=200)]`.
Text = Annotated[str, BeforeValidator(clean_text)]

# A decimal that is a JSON number. A float holds the 15 significant digits of these exactly.
Number = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]
# Inputs that fit the columns NUMERIC(10, 2) and NUMERIC(8, 3). Responses use the unchecked Number.
# Rounding only removes surplus zeros, of which PostgreSQL accepts a limited count.
Amount = Annotated[
    Number, Field(ge=0, le=10**7, decimal_places=2), AfterValidator(lambda value: round(value, 2))
]
Weight = Annotated[
    Number, Field(gt=0, le=50_000, decimal_places=3), AfterValidator(lambda value: round(value, 3))
]

# An input time, bounded so that conversion to UTC and date arithmetic cannot overflow.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)),
]
