"""Keeps users' data out of the production logs."""

import logging
import traceback


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter uvicorn's access log: `q` can hold a buyer's name, e-mail or phone number."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def remove_exception_message(record: logging.LogRecord) -> bool:
    """Keep an exception's frames and types. Database and validation messages quote whole rows."""
    if record.exc_info and record.exc_info[1]:
        record.exc_text = format_exception(record.exc_info[1])
        record.exc_info = None
    return True


def format_exception(error: BaseException) -> str:
    cause = f"{format_exception(error.__cause__)}\n\nwhich caused:\n" if error.__cause__ else ""
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"{cause}{frames}{type(error).__module__}.{type(error).__qualname__}"


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(remove_exception_message)
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s", handlers=[handler])
    logging.getLogger("karatline").setLevel(logging.INFO)
    logging.getLogger("uvicorn.error").addFilter(remove_exception_message)
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
