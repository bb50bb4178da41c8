from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from karatline.accounts.fields import DeliveryAddress, Email, Name, Phone, TaxId
from karatline.accounts.models import Role
from karatline.auth.passwords import NewPassword
from karatline.pagination import Page
from karatline.schemas import OMITTED, PatchSchema, Schema, Text


class Account(Schema):
    id: UUID
    role: Role
    email: str
    active: bool
    must_change_password: bool
    business_name: str
    contact_name: str
    phone: str
    delivery_address: str
    tax_id: str
    created_at: datetime


class Profile(Account):
    """The account as its owner sees it."""

    notifications_enabled: bool
    push_token: str | None


class ContactUpdate(PatchSchema):
    business_name: Name = OMITTED
    contact_name: Name = OMITTED
    phone: Phone = OMITTED
    delivery_address: DeliveryAddress = OMITTED
    tax_id: TaxId = OMITTED


class ProfileUpdate(ContactUpdate):
    notifications_enabled: bool = OMITTED
    push_token: Annotated[Text, Field(min_length=1, max_length=500)] | None = OMITTED


class BuyerPage(Page[Account]):
    pass


class BuyerCreate(Schema):
    business_name: Name
    contact_name: Name
    email: Email
    phone: Phone = ""
    delivery_address: DeliveryAddress = ""
    tax_id: TaxId = ""
    temporary_password: NewPassword


class BuyerUpdate(ContactUpdate):
    email: Email = OMITTED
    active: bool = OMITTED
    temporary_password: NewPassword = OMITTED


class TemporaryPassword(Schema):
    temporary_password: str


class AdminCreate(Schema):
    email: Email
    name: Name
    password: NewPassword
