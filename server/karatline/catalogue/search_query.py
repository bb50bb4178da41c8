"""Splits a typed query into words, and finds what the catalogue holds for each of them.

Words come from the SQL function split_search_words, so they hold no quote, backslash or LIKE
wildcard. They still reach PostgreSQL only as bound parameters.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from karatline.database import execute_statement, prepare_statement

MAX_WORD_COUNT = 12
MAX_COMPLETION_COUNT = 20
MAX_MATCHING_KEY_COUNT = 50
# The trigram index needs three characters. Shorter digits match so often that they need no index.
MIN_SUBSTRING_LENGTH = 3
LAST_CHARACTER = "\U0010ffff"

# What this finds spares a search the statements of its empty tiers. MATERIALIZED makes the planner
# use the trigram index, and not expect an early match in a table scan.
ANALYZE_QUERY = prepare_statement(
    text(f"""
    WITH query AS MATERIALIZED (SELECT make_search_key(:query) AS key),
    numbers AS MATERIALIZED (
        SELECT search_key FROM designs WHERE search_key LIKE (
            SELECT '%' || key || '%' FROM query WHERE length(key) >= {MIN_SUBSTRING_LENGTH}
        )
    )
    SELECT key, typed.word,
        ARRAY(
            SELECT word FROM design_name_words
            WHERE word >= typed.word AND word < typed.word || :last_character
            ORDER BY word LIMIT {MAX_COMPLETION_COUNT + 1}
        ) AS completions,
        ARRAY(SELECT search_key FROM numbers LIMIT {MAX_MATCHING_KEY_COUNT + 1}) AS matching_keys
    FROM query, unnest(split_search_words(:query)) AS typed (word)
    LIMIT {MAX_WORD_COUNT}
""").bindparams(last_character=LAST_CHARACTER)
)


@dataclass(frozen=True)
class SearchQuery:
    # The typed words, joined.
    key: str
    # For each typed word, the words of names that start with it.
    completions_by_word: dict[str, list[str]]
    # The keys of all design numbers that contain `key`, or None if there may be many.
    matching_keys: list[str] | None

    @property
    def matches_number_substrings(self) -> bool:
        return len(self.key) >= MIN_SUBSTRING_LENGTH or self.key.isdigit()

    def build_number_parameters(self) -> dict[str, str]:
        return {
            "key": self.key,
            "key_end": self.key + LAST_CHARACTER,
            "key_pattern": f"%{self.key}%" if self.matches_number_substrings else f"{self.key}%",
        }

    def build_name_query(self, corrections_by_word: Mapping[str, Sequence[str]]) -> str | None:
        """Return a tsquery for the names that hold a completion or a correction of each word.

        Returns None if no name can match. The index skips through the entries of whole words, but
        reads every entry of a prefix, so a prefix is used only for a word with many completions.
        """
        terms = []
        for word, completions in self.completions_by_word.items():
            lexemes = [f"'{correction}'" for correction in corrections_by_word.get(word, ())]
            if len(completions) > MAX_COMPLETION_COUNT:
                lexemes.append(f"'{word}':*")
            else:
                lexemes += [f"'{completion}'" for completion in completions]
            if not lexemes:
                return None
            terms.append(f"({' | '.join(lexemes)})")
        return " & ".join(terms)


async def analyze_query(session: AsyncSession, typed_text: str) -> SearchQuery | None:
    """Return None if `typed_text` has no words."""
    rows = (await execute_statement(session, ANALYZE_QUERY, {"query": typed_text})).all()
    if not rows:
        return None
    key, matching_keys = rows[0].key, rows[0].matching_keys
    is_complete = len(key) >= MIN_SUBSTRING_LENGTH and len(matching_keys) <= MAX_MATCHING_KEY_COUNT
    completions_by_word = {row.word: row.completions for row in rows}
    return SearchQuery(key, completions_by_word, matching_keys if is_complete else None)
