"""The rules for each contact field, shared by the owner's and the admin's requests."""

from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from karatline.schemas import Text

# The region of a phone number typed without a country code.
DEFAULT_PHONE_REGION = "IN"


def normalize_email(email: str) -> str:
    try:
        address = validate_email(email, check_deliverability=False, test_environment=True)
    except EmailNotValidError:
        raise ValueError("Enter a valid e-mail address") from None
    return address.normalized.lower()


def normalize_phone(phone: str) -> str:
    """Return `phone` in international format, such as "+91 98200 12345". Empty stays empty."""
    if not phone:
        return phone
    try:
        number = phonenumbers.parse(phone, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        number = None
    if number is None or not phonenumbers.is_valid_number(number):
        raise ValueError("Enter a valid phone number, with its country code if outside India")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


Email = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]
Name = Annotated[Text, Field(min_length=1, max_length=120)]
Phone = Annotated[Text, Field(max_length=32), AfterValidator(normalize_phone)]
DeliveryAddress = Annotated[Text, Field(max_length=500)]
TaxId = Annotated[Text, Field(max_length=32), AfterValidator(str.upper)]
