"""Parsers of single cells. Each returns None for "not stated" and raises `RowError` otherwise."""

import re
from collections.abc import Mapping
from functools import lru_cache
from typing import Literal, NamedTuple, TypeVar

from petalfall.bundles.schemas import PestKind, Scheme, Toxicity
from petalfall.spreadsheets.parsing.headers import RATE_UNITS
from petalfall.spreadsheets.parsing.ratings import UNKNOWN_TEXTS
from petalfall.spreadsheets.problems import RowError
from petalfall.spreadsheets.text import KEY_CACHE_SIZE, normalize_dashes, strip_footnote_marks

T = TypeVar("T")

# `point`: comma-delimited CSV or XLSX. `comma`: another delimiter, with only decimal commas seen.
DecimalStyle = Literal["point", "comma", "unknown"]

MAX_NUMBER = 20_000

MONTH = r"(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|ene|abr|ago|dic)[a-z]*\.?"
DATE = re.compile(
    rf"\d{{1,2}}[-. /]+{MONTH}([-. /]+\d{{2,4}})?|{MONTH}[-. /]+\d{{1,4}}(,? \d{{4}})?"
    r"|(\d{4}([-/.])\d\d?\6\d\d?|\d\d?([-/.])\d\d?\7(\d\d|\d{4}))([ T]\d\d?:.*)?"
    r"|(\d+ days?, )?\d\d?:\d\d(:\d\d)?( [ap]m)?"
    # A date that is formatted as a number again shows its serial number.
    r"|[34]\d{4}(\.0)?",
    re.IGNORECASE,
)
ERROR_VALUE = re.compile(r"#(REF!|N/A|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|SPILL!|#+)")
DECIMAL_NUMBER = re.compile(r"([0-9]+([.,][0-9]*)?|[.,][0-9]+)([eE][-+]?[0-9]{1,3})?")
DECIMAL_COMMA = re.compile(r"(?<![\d,.])(\d+,\d\d?|0,\d+)(?![\d,])")
DECIMAL_POINT = re.compile(r"\d\.\d\d?(?![\d.])")
COMMA_IN_NUMBER = re.compile(r"(?<=\d),(?=\d)")
THOUSANDS = re.compile(r"(?<![\d.,])[1-9]\d{0,2}([.,])\d{3}(?!\d)")

DITTO_MARK = re.compile(r"[\"“”″〃]|''|ditto|idem|(same( as)?|as|see) above|same", re.IGNORECASE)
NOT_LABELED = re.compile(
    r"nl|not (labell?ed|registered|allowed)|do not (use|apply)\.?", re.IGNORECASE
)

HEADER_RATE_UNIT = re.compile(rf"\b(?:{RATE_UNITS})\b|%", re.IGNORECASE)
ACTIVE_INGREDIENT = re.compile(r"(?<!not )\b(a\.?i\b\.?|active ingredient)", re.IGNORECASE)
HEADER_RATE_BASIS = re.compile(
    r"(?:/|\bper\b) ?((?:[\d,]+ ?)?(?:gal\w*|ha|hectare|l|liters?|sq\.? ?ft|trees?|vines?))\b",
    re.IGNORECASE,
)
AMOUNT_END = re.compile(rf" \(| ai\b|{HEADER_RATE_BASIS.pattern}")
GROUP_SEPARATORS = re.compile(r"[+,/;&]| AND ")
GROUP_CODE = re.compile(r"\d{1,2}([A-Z]\d?)?|(M|P|U|BM)\d{0,2}|NC|UN[A-Z]?")
GROUP_WORDS = re.compile(r"\b(FRAC|IRAC|GROUPS?|CODES?)(?![A-Z])|[():]")
NO_GROUP_TEXTS = UNKNOWN_TEXTS | {"NONE", "UNKNOWN"}


def expand_synonyms(synonyms: Mapping[T, str]) -> dict[str, T]:
    return {text: value for value, texts in synonyms.items() for text in texts.split("|")}


KINDS: dict[str, PestKind] = expand_synonyms(
    {
        "insect": "insect|insects|insect pest|mite|mites|arthropod|insecticide|miticide|insecto",
        "disease": "disease|diseases|fungus|fungal|bacterial|pathogen|fungicide|bactericide"
        "|fungal disease|bacterial disease|enfermedad",
    }
)
SCHEMES: dict[str, Scheme] = {"frac": "FRAC", "irac": "IRAC"}
TOXICITIES: dict[str, Toxicity] = expand_synonyms(
    {
        "low": "low|l|caution|slight|slightly toxic|nontoxic|non-toxic|relatively nontoxic|baja",
        "moderate": "moderate|m|mod|med|medium|warning|moderately toxic|moderada",
        "high": "high|h|very high|danger|danger-poison|danger/poison|highly toxic|alta",
        "unknown": "unknown",
    }
)
FLAG_SYNONYMS = {True: "yes|y|true|t|1|1.0|x|✓|✔|sí|si", False: "no|n|false|f|0|0.0"}
ORGANIC_FLAGS = expand_synonyms(FLAG_SYNONYMS) | expand_synonyms(
    {True: "omri|omri listed|omri-listed|yes (omri)|organic|nop", False: "conventional|not omri"}
)
RESTRICTED_FLAGS = expand_synonyms(FLAG_SYNONYMS) | expand_synonyms(
    {True: "rup|r|restricted|restricted use", False: "general|general use|gup"}
)


class Group(NamedTuple):
    code: str
    scheme: Scheme | None


def is_unknown(text: str) -> bool:
    return normalize_dashes(text).upper() in UNKNOWN_TEXTS


def refuse_date(text: str) -> None:
    if DATE.fullmatch(text):
        raise RowError("date_value", value=text)


def parse_choice(text: str, synonyms: Mapping[str, T], choices: str) -> T | None:
    if is_unknown(text):
        return None
    value = synonyms.get(strip_footnote_marks(text).rstrip(".").casefold())
    if value is None:
        raise RowError("invalid_choice", value=text, choices=choices)
    return value


def refuse_thousands(text: str, style: DecimalStyle) -> None:
    """Refuse "1,500" or "1.500" unless the file shows that the separator is a decimal one."""
    match = THOUSANDS.search(text)
    if match and (match[1] == ",") != (style == "comma"):
        raise RowError("ambiguous_number", value=text)


def parse_number(text: str, style: DecimalStyle) -> float | None:
    if is_unknown(text):
        return None
    refuse_date(text)
    refuse_thousands(text, style)
    if not DECIMAL_NUMBER.fullmatch(text) or (number := float(text.replace(",", "."))) > MAX_NUMBER:
        raise RowError("invalid_number", value=text, limit=MAX_NUMBER)
    return int(number) if number.is_integer() else number


def parse_count(text: str, style: DecimalStyle) -> int | None:
    digits = re.sub(r"(?<=\d) ?(app\w*|sprays?)\.?$", "", text, flags=re.IGNORECASE)
    number = parse_number(digits, style)
    if number is not None and number != int(number):
        raise RowError("invalid_number", value=text, limit=MAX_NUMBER)
    return None if number is None else int(number)


def parse_amount(text: str, header: str, style: DecimalStyle) -> str:
    """Return a rate as text, with decimal points and the unit and basis that `header` gives."""
    refuse_date(text)
    if style != "point":
        refuse_thousands(text, style)
        text = COMMA_IN_NUMBER.sub(".", text)
    if not re.search(r"\d", text):
        return text
    basis = HEADER_RATE_BASIS.search(header)
    units = HEADER_RATE_UNIT.findall(HEADER_RATE_BASIS.sub("", header))
    if len(units) == 1 and is_bare_amount(text):
        text = f"{text} {units[0]}"
    if ACTIVE_INGREDIENT.search(header) and not ACTIVE_INGREDIENT.search(text):
        text = f"{text} ai"
    if basis and not re.search(r"%|\bper\b|[a-z.] ?/", text, re.IGNORECASE):
        text = f"{text}/{basis[1]}"
    return text


def insert_unit(rate: str, unit: str) -> str:
    """Put `unit` after a bare amount and before its basis or footnote: "6/100 gal"."""
    amount = AMOUNT_END.split(rate, maxsplit=1)[0]
    return f"{amount} {unit}{rate.removeprefix(amount)}" if is_bare_amount(amount) else rate


def is_bare_amount(text: str) -> bool:
    return not re.search(r"[^\W\d_]|%", re.sub(r"\bto\b", "", text, flags=re.IGNORECASE))


@lru_cache(maxsize=KEY_CACHE_SIZE)
def split_group_code(code: str | None) -> tuple[str, ...]:
    """Split into normalized codes: "7, m03" gives ("7", "M3")."""
    parts = (part.replace(" ", "") for part in GROUP_SEPARATORS.split((code or "").upper()))
    return tuple(dict.fromkeys(re.sub(r"^([A-Z]*)0+(?=\d)", r"\1", part) for part in parts if part))


def parse_group(text: str, default_scheme: Scheme | None) -> Group | None:
    upper_text = strip_footnote_marks(text).upper()
    if normalize_dashes(upper_text) in NO_GROUP_TEXTS:
        return None
    refuse_date(text)
    schemes = [scheme for scheme in SCHEMES.values() if scheme in upper_text]
    # "3 11" lists two groups, and a numeric cell may be saved as "3.0".
    code_text = re.sub(r"(?<=\d)\.0$", "", GROUP_WORDS.sub(" ", upper_text).strip())
    codes = split_group_code(re.sub(r"(\d[A-Z]?) +(?=\d|[A-Z]+\d)", r"\1+", code_text))
    if len(schemes) > 1 or not codes or not all(map(GROUP_CODE.fullmatch, codes)):
        raise RowError("invalid_group", value=text)
    return Group("+".join(codes), schemes[0] if schemes else default_scheme)
