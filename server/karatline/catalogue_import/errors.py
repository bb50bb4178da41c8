from karatline.errors import InvalidFieldsError

MAX_QUOTED_LENGTH = 40


class FileError(InvalidFieldsError):
    """The file cannot be read as a table of designs. `message` is shown to the supplier."""

    def __init__(self, message: str) -> None:
        super().__init__({"file": message}, code="import_file_invalid")
        self.detail = message


class CellError(ValueError):
    """One cell cannot be read. The message is shown to the supplier."""


def quote_text(text: str) -> str:
    return f"“{text[:MAX_QUOTED_LENGTH]}…”" if len(text) > MAX_QUOTED_LENGTH else f"“{text}”"
