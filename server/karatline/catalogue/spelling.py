"""Finds the catalogue's words that are one typing error away from a typed word."""

import re

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.database import execute_statement

MIN_WORD_LENGTH = 3
MAX_WORD_LENGTH = 24
# One error away from a shorter word is the beginning of too many others.
MIN_PREFIX_LENGTH = 5
MAX_CORRECTION_COUNT = 20

SELECT_CORRECTIONS = text(f"""
    SELECT word FROM design_name_words
    WHERE word !~ '[0-9]' AND word ~ :pattern AND NOT starts_with(word, :word)
    ORDER BY length(word), word LIMIT {MAX_CORRECTION_COUNT}
""")


async def find_corrections(session: AsyncSession, word: str) -> list[str]:
    if not MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH or re.search("[0-9]", word):
        return []
    parameters = {"pattern": build_typo_pattern(word), "word": word}
    return list((await execute_statement(session, SELECT_CORRECTIONS, parameters)).scalars())


def build_typo_pattern(word: str) -> str:
    """Return a regular expression for `word` with a wrong, extra, missing or swapped letter.

    `word` comes from split_search_words, so it holds no ASCII punctuation to escape.
    """
    variants = []
    for index, letter in enumerate(word):
        head, tail = word[:index], word[index + 1 :]
        variants += [
            f"{head}.?{tail}",
            f"{head}.{letter}{tail}",
            head + tail[:1] + letter + tail[1:],
        ]
    ending = "" if len(word) >= MIN_PREFIX_LENGTH else "$"
    return f"^(?:{'|'.join(variants)}){ending}"
