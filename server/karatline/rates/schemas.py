from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from karatline.accounts.fields import Name, Phone
from karatline.rates.models import MakingType, Purity
from karatline.schemas import OMITTED, Amount, Number, PatchSchema, Schema

Rate = Annotated[Amount, Field(gt=0)]
CurrencyCode = Annotated[str, Field(pattern="^[A-Z]{3}$")]


class RatePublic(Schema):
    purity: Purity
    rate_per_gram: Number
    updated_at: datetime


class RateUpdate(Schema):
    rate_per_gram: Rate


class RateChangePublic(Schema):
    id: UUID
    purity: Purity
    rate_per_gram: Number
    changed_at: datetime
    changed_by: str


class Supplier(Schema):
    name: str
    phone: str
    currency: str
    default_making_type: MakingType


class SupplierUpdate(PatchSchema):
    name: Name = OMITTED
    phone: Phone = OMITTED
    currency: CurrencyCode = OMITTED
    default_making_type: MakingType = OMITTED
