"""Maps the rating notations of spray guides to the catalog's 0 to 4, never upward."""

import math
import re
from collections import Counter
from collections.abc import Iterable

from petalfall.spreadsheets.problems import RowError
from petalfall.spreadsheets.schemas import ImportOptions, RatingMapping, RatingScale
from petalfall.spreadsheets.text import normalize_dashes, strip_footnote_marks

TOP_RATING = 4
MAX_RATING_LENGTH = 40
MAX_LEGEND_LENGTH = 500

UNKNOWN_TEXTS = frozenset(
    {
        "",
        "?",
        "??",
        "???",
        "-",
        "--",
        "---",
        "NA",
        "N/A",
        "N.A.",
        "ND",
        "N/D",
        "NULL",
        "NAN",
        "NO DATA",
    }
)
UNRATED_TEXTS = UNKNOWN_TEXTS | {"NR", "NL", "U", "UNKNOWN", "NOT RATED", "UNRATED", "NOT LABELED"}
INEFFECTIVE_TEXTS = frozenset(
    {"0", "-", "N", "NE", "NC", "NONE", "NO CONTROL", "NO ACTIVITY", "NOT EFFECTIVE", "INEFFECTIVE"}
)
# The catalog's steps are 0 not effective, 1 poor, 2 fair, 3 good and 4 excellent.
WORD_RATINGS = {
    **dict.fromkeys(["E", "EX", "EXC", "EXCELLENT", "EXCELENTE", "HIGHLY EFFECTIVE"], 4),
    **dict.fromkeys(["VG", "VERY GOOD", "MUY BUENA", "G", "GOOD", "BUENA", "EFFECTIVE"], 3),
    **dict.fromkeys(["F", "FAIR", "REGULAR", "MODERATE", "MODERATELY EFFECTIVE"], 2),
    **dict.fromkeys(["P", "POOR", "DEFICIENTE", "SLIGHT", "SLIGHTLY EFFECTIVE"], 1),
    **dict.fromkeys([*INEFFECTIVE_TEXTS, "VP", "VERY POOR"], 0),
}

RANGE_SEPARATOR = re.compile(r" ?[-/] ?| TO ")
NUMBER = re.compile(r"[0-9]{1,3}([.,][0-9]{1,2})?")
STATED_SCALE = re.compile(r"(?<![\w.,-])[01] ?(?:-|to) ?(\d{1,3})(?![\w.,-]\w)", re.IGNORECASE)
SCALE_WORDS = re.compile(r"scale|rating|rated|efficacy|effective", re.IGNORECASE)
BEST_RATING = re.compile(
    r"(\d+|\++) ?[=:] ?(?:excellent|best|highly|most|outstanding|complete)", re.IGNORECASE
)
LEGEND_ENTRY = re.compile(
    r"(?<![\w+-])(\d|\++|[A-Z]{1,2}) ?= ?([A-Z][A-Z ]*?) ?(?=[,;.(]|(?<= )\S{1,5} ?=|$)"
)


def normalize_rating(text: str) -> str:
    return normalize_dashes(strip_footnote_marks(text)).upper()


def parse_level(text: str) -> float | None:
    """Return the value of a number or of a run of plus signs or stars."""
    if NUMBER.fullmatch(text):
        return float(text.replace(",", "."))
    return len(text) if set(text) in ({"+"}, {"*"}, {"★"}) else None


def split_range(text: str) -> list[str]:
    """Split "G-E" into its ends. "3/5" is a score, not a range, and stays whole."""
    is_whole = text in WORD_RATINGS or len(text) > MAX_RATING_LENGTH or re.search(r"\d ?/", text)
    return [text] if is_whole else RANGE_SEPARATOR.split(text)


def is_rating(text: str) -> bool:
    """Whether `text` is a rating on any supported scale."""
    return all(
        part in WORD_RATINGS or ((level := parse_level(part)) is not None and level <= 5)
        for part in split_range(normalize_rating(text))
    )


def find_stated_top(headers: Iterable[str], notes: Iterable[str]) -> float | None:
    """Return the best rating that a legend or a header such as "Efficacy (0-5)" states."""
    texts = [*map(normalize_dashes, headers)]
    for note in map(normalize_dashes, notes):
        if match := BEST_RATING.search(note):
            return parse_level(match[1])
        if SCALE_WORDS.search(note):
            texts.append(note)
    return next((int(match[1]) for text in texts if (match := STATED_SCALE.search(text))), None)


def parse_legend(notes: Iterable[str]) -> dict[str, int]:
    """Return the rating of each text that a legend such as "1 = no control" explains."""
    return {
        text: WORD_RATINGS[words]
        for note in notes
        for text, words in LEGEND_ENTRY.findall(note[:MAX_LEGEND_LENGTH].upper())
        if words in WORD_RATINGS
    }


def infer_top(level_counts: Counter[float]) -> float:
    """Return the top of the scale. One stray value above 5 is taken for a typing error."""
    high_levels = [level for level in level_counts if level > 5]
    high_count = sum(level_counts[level] for level in high_levels)
    if len(high_levels) > 1 or 2 * high_count > level_counts.total():
        return max(high_levels)
    return 5 if any(TOP_RATING < level <= 5 for level in level_counts) else TOP_RATING


class RatingTable:
    """The mapping of every distinct rating text in one file."""

    def __init__(
        self, cells: Iterable[str], headers: list[str], notes: list[str], options: ImportOptions
    ) -> None:
        counts = Counter(normalize_rating(cell) for cell in cells if cell)
        level_counts: Counter[float] = Counter()
        for text, count in counts.items():
            for level in map(parse_level, split_range(text.rstrip(" %"))):
                if level is not None:
                    level_counts[level] += count
        stated_top = find_stated_top(headers, notes)
        file_top = stated_top or infer_top(level_counts)
        top = options.rating_scale or file_top
        scales: dict[float, RatingScale] = {4: 4, 5: 5}
        # On any other scale, including a reversed one, only the editor can map the numbers.
        self.scale = scales.get(top) if level_counts else None
        # Without a 5, a 0-5 file looks like a 0-4 one, and reading it so would round up.
        self.is_scale_ambiguous = file_top == TOP_RATING and not stated_top and any(level_counts)
        self._legend = parse_legend(notes)
        self._has_plus_signs = any(text.startswith("+") for text in counts)
        # One or two stars on their own are footnote marks.
        self._has_stars = any(text.startswith("***") for text in counts)
        self._corrections = options.ratings
        self.mappings = {text: self._map_text(text, count) for text, count in counts.items()}

    def _convert_part(self, text: str) -> int | None:
        level = parse_level(text)
        if level is None:
            return WORD_RATINGS.get(text)
        if self.scale is None or level > self.scale or ("*" in text and not self._has_stars):
            return None
        return math.floor(level * TOP_RATING / self.scale)

    def _map_text(self, text: str, count: int) -> RatingMapping:
        rating, is_recognized = None, True
        if text in self._corrections:
            rating = self._corrections[text]
        # A dash is the lowest step of the plus scale, and elsewhere a missing value.
        elif text not in UNRATED_TEXTS or (text == "-" and self._has_plus_signs):
            texts = split_range(text)
            parts = [self._convert_part(part) for part in texts]
            is_recognized = None not in parts
            # The file's own legend may lower a rating, as in "1 = no control".
            parts += [self._legend[part] for part in texts if part in self._legend]
            rating = min(part or 0 for part in parts) if is_recognized else None
        return RatingMapping(text=text, rating=rating, is_recognized=is_recognized, count=count)

    def parse_rating(self, cell: str) -> int | None:
        mapping = self.mappings[normalize_rating(cell)]
        if not mapping.is_recognized:
            raise RowError("invalid_rating", value=cell)
        return mapping.rating

    def list_mappings(self) -> list[RatingMapping]:
        """List the unrecognized texts, then the ratings from best to worst, then the unrated."""
        return sorted(
            self.mappings.values(),
            key=lambda item: (
                item.is_recognized,
                item.rating is None,
                -(item.rating or 0),
                item.text,
            ),
        )
