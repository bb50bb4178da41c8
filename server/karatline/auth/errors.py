from karatline.errors import ApiError, InvalidFieldsError

BEARER_CHALLENGE = {"WWW-Authenticate": "Bearer"}


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        message = "The token is missing, expired or revoked"
        super().__init__(401, "unauthorized", message, headers=BEARER_CHALLENGE)


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        message = "Account not recognised; contact your supplier"
        super().__init__(401, "invalid_credentials", message, headers=BEARER_CHALLENGE)


class AccountDisabledError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "account_disabled", "Account disabled")


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        message = f"Too many attempts; retry after {retry_after_seconds} seconds"
        headers = {"Retry-After": str(retry_after_seconds)}
        super().__init__(429, "rate_limited", message, headers=headers)


class ResetCodeInvalidError(InvalidFieldsError):
    def __init__(self) -> None:
        super().__init__({"code": "This link has expired or has been used"}, "reset_code_invalid")
