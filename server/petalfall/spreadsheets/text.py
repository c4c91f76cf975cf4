"""Text normalization for display and for matching."""

import re
import unicodedata
from functools import lru_cache

KEY_CACHE_SIZE = 2048
SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ"
SUPERSCRIPT_TABLE = str.maketrans("0123456789abcdefghijklmnoprstuvwxyz", SUPERSCRIPTS)
FOOTNOTE_MARKS = f"*†‡§{SUPERSCRIPTS}"

# Characters that are invisible or that XML cannot hold, apart from white space.
INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1b\x7f\xad\u200b-\u200f\u202a-\u202e\u2060\ud800-\udfff\ufeff\ufffe\uffff]"
)
FULL_WIDTH_TABLE = {code + 0xFEE0: code for code in range(0x21, 0x7F)}
DASHES = re.compile("[\u2010-\u2015\u2212]")
NAME_MARKS = re.compile(f"[®™{FOOTNOTE_MARKS}]")
# A space between digits is significant: "1 1/2" is not "11/2".
INSIGNIFICANT_SPACES = re.compile(r"(?<!\d) | (?!\d)")
MIXTURE_SEPARATORS = re.compile(r"[+&/,;]|\b(?:and|plus)\b", re.IGNORECASE)


def clean_text(text: str) -> str:
    """Return `text` in NFC, with single spaces and no invisible or full-width characters."""
    visible_text = INVISIBLE_CHARACTERS.sub("", text).translate(FULL_WIDTH_TABLE)
    return " ".join(unicodedata.normalize("NFC", visible_text).split())


def normalize_dashes(text: str) -> str:
    return DASHES.sub("-", text)


def format_superscript(text: str) -> str:
    return text.lower().translate(SUPERSCRIPT_TABLE)


def strip_footnote_marks(text: str) -> str:
    return text.strip(f"{FOOTNOTE_MARKS} ,") or text


@lru_cache(maxsize=KEY_CACHE_SIZE)
def get_text_key(text: str) -> str:
    """Return the form in which texts are equal regardless of case, spacing and dash style."""
    return INSIGNIFICANT_SPACES.sub("", normalize_dashes(clean_text(text)).casefold())


@lru_cache(maxsize=KEY_CACHE_SIZE)
def get_name_key(name: str) -> str:
    """Return `get_text_key` of `name` without trademark signs and footnote marks."""
    return get_text_key(NAME_MARKS.sub("", strip_footnote_marks(name))) or name


def split_mixture(name: str) -> list[str]:
    """Split "a & b" into ["a", "b"]. A name without a separator is its own single part."""
    return [part.strip() for part in MIXTURE_SEPARATORS.split(name) if part.strip()]


def format_number(number: float) -> str:
    """Format without a trailing ".0", at the 15 digits that spreadsheet programs keep."""
    return f"{number:.15g}"
