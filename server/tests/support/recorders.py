from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager

from sqlalchemy import event

from karatline.database import Database
from karatline.mail import Mail

RecordQueries = Callable[[], AbstractContextManager[list[str]]]


class RecordingMailer:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.mails.append(mail)


@contextmanager
def record_statements(database: Database) -> Iterator[list[str]]:
    """Yield a list that collects each SQL statement, BEGIN and COMMIT excepted."""
    statements: list[str] = []

    def append_statement(statement: str, **_arguments: object) -> None:
        statements.append(statement)

    engine = database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
