"""Reads what the titles above a table and the footnotes below it say about its cells."""

import re
from collections import defaultdict

from petalfall.spreadsheets.parsing.cells import HEADER_RATE_BASIS
from petalfall.spreadsheets.parsing.headers import PHI, REI
from petalfall.spreadsheets.schemas import ColumnField
from petalfall.spreadsheets.text import FOOTNOTE_MARKS, format_superscript

# One mark: a run of one symbol, such as "**", or raised digits or letters.
MARK = re.compile(rf"\*+|†+|‡+|§+|(?:(?![*†‡§])[{FOOTNOTE_MARKS}])+")
# A footnote's own mark is often not raised: "1 Thirty days if flooded".
FOOTNOTE = re.compile(rf"(?:({MARK.pattern}) ?|(\d\d?|[a-z])[.)]? (?=[A-Z]))(.+)")
DEFINITION = re.compile(
    r"(pre-? ?harvest|re-?entry|restricted[- ]entry) interval|\bin (hours|days)\b", re.IGNORECASE
)

# "ft²" and "m²" are units.
TRAILING_MARKS = re.compile(rf"(?<!ft)(?<!m)[{FOOTNOTE_MARKS}]{{1,4}}$")
MAX_TEXTS_PER_MARK = 8

VERBS = r"(?: is| are| given| shown| listed){0,3}"
INTERVAL_UNIT = rf"s?\)?(?: and \w+| ?[=:][a-z -]{{1,40}}?)?{VERBS}(?: in | ?\()(hours|days|weeks)"
UNIT_STATEMENTS: dict[ColumnField | None, re.Pattern[str]] = {
    "phi": re.compile(rf"\b(?:{PHI}){INTERVAL_UNIT}", re.IGNORECASE),
    "rei": re.compile(rf"\b(?:{REI}){INTERVAL_UNIT}", re.IGNORECASE),
    "rateText": re.compile(rf"\brates?{VERBS} ?({HEADER_RATE_BASIS.pattern})", re.IGNORECASE),
}


def is_definition(note: str) -> bool:
    """Whether `note` only spells out a header, as "REI = restricted-entry interval" does."""
    return bool(DEFINITION.search(note)) and not re.search(r"\d", note)


class Footnotes:
    def __init__(self, notes: list[str]) -> None:
        self._unmarked_notes = []
        # Sections may reuse a mark, so a mark keeps all of its texts.
        self._texts: dict[str, dict[str, None]] = defaultdict(dict)
        for note in notes:
            if match := FOOTNOTE.match(note):
                self._texts[match[1] or format_superscript(match[2])][match[3]] = None
            else:
                self._unmarked_notes.append(note)

    def resolve_marks(self, text: str) -> list[str]:
        """Return the footnotes of the marks in `text`, with `text` itself for an unknown mark."""
        notes: list[str] = []
        for mark in dict.fromkeys(MARK.findall(text)):
            texts = self._texts.get(mark, {})
            notes += texts if 0 < len(texts) <= MAX_TEXTS_PER_MARK else [text]
        return notes

    def expand_trailing_marks(self, text: str) -> str:
        """Write out the footnote of "2 lb*" as "2 lb (per 100 gal)"."""
        match = TRAILING_MARKS.search(text)
        notes = self.resolve_marks(match[0]) if match else []
        if not match or match[0] in notes:
            return text
        return f"{text.removesuffix(match[0]).strip()} ({'; '.join(notes)})"

    def find_unit(self, field: ColumnField | None, header: str) -> str:
        """Return the unit that a note such as "REI is in days" gives a whole column, if any."""
        pattern = UNIT_STATEMENTS.get(field)
        notes = [*self.resolve_marks(header), *self._unmarked_notes]
        matches = map(pattern.search, notes) if pattern else ()
        return next((match[match.lastindex or 0] for match in matches if match), "")
