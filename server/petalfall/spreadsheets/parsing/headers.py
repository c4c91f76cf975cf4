"""Recognizes a column by the words of its header."""

import re
from functools import lru_cache
from typing import NamedTuple

from petalfall.bundles.schemas import PestKind, Scheme
from petalfall.spreadsheets.schemas import ColumnField
from petalfall.spreadsheets.text import FOOTNOTE_MARKS

MAX_HEADER_LENGTH = 120

PHI = (
    r"phi|p h i|dth|pre ?harvest( interval| days)?|harvest (interval|wait)"
    r"|days? (to|before|until) harvest|with?holding( period)?"
)
REI = r"rei|r e i|(re ?entry|restricted entry)( interval| period| time)?"
PRODUCT = r"(trade|brand|commercial|product) ?names?|products?|brand|producto"
INGREDIENT = (
    r"(active )?ingredients?|actives?|a ?i|ingrediente activo|(common|chemical|generic) names?"
)
NOTE = r"notes?|comments?|remarks?|restrictions?|exceptions?|conditions?|details?|text"
SEASON = r"season|seasonal|year|yr|annual"
LIMIT = r"max|maximum|limit|total"
HOUR_UNITS = r"h|hrs?|hours?|horas?"
DAY_UNITS = r"d|days?|d[ií]as?"
WEEK_UNITS = r"wks?|weeks?|semanas?"
RATE_UNITS = r"fl\.? ?oz|oz|ounces?|lbs?|pounds?|pts?|pints?|qts?|quarts?|gal|ml|l|kg|g"

CROP_GROUPS = r"citrus|bramble|caneberr|stone fruit|pome fruit"
CROPS = r"apple|pear|peach|nectarine|plum|prune|apricot|cherr|grape|muscadine|fig|pecan|\w+berr"
# A guide's PHI table has a column per crop.
CROP_NAMES = re.compile(rf"(({CROP_GROUPS}|{CROPS})(y|ies|e?s)? ?(and )?)+")

# The first pattern that matches decides. A header with words left over is a qualified match.
HEADER_PATTERNS: list[tuple[ColumnField | None, str]] = [
    ("cropId", r"^crop id$"),
    ("pestId", r"^pest id$"),
    ("productId", r"^product id$"),
    ("ingredientId", r"^(active )?ingredient id$"),
    ("phiAndRei", rf"^({PHI}) ((and|{DAY_UNITS}) )*({REI})( ({DAY_UNITS}|{HOUR_UNITS}))*$"),
    ("reiAndPhi", rf"^({REI}) ((and|{HOUR_UNITS}) )*({PHI})( ({DAY_UNITS}|{HOUR_UNITS}))*$"),
    (None, rf"({PHI})\b.*\b({REI})|({REI})\b.*\b({PHI})"),
    (None, r"costs?|prices?|id|class|family|stage|timing|scientific|latin|manufacturer|company"),
    (None, r"^(comments?|notes?|remarks?|old|previous|prior|former|last year)"),
    (None, r"^(water|carrier|adjuvant|surfactant)|(rate|amount) of water|on hand|in stock"),
    ("formulation", r"^(product )?formulation$"),
    ("phiNote", rf"({PHI}) ({NOTE})"),
    ("reiNote", rf"({REI}) ({NOTE})"),
    ("phi", PHI),
    ("rei", REI),
    ("epaNumber", r"epa( reg| registration)?|^reg(istration)? (no|number)$"),
    ("maxApplicationCount", rf"^({LIMIT})( no| number)?( of)? (app\w*|sprays?)(?! rate)\b.*"),
    ("maxApplicationCount", rf"^(app\w*|sprays?)( per)? ({SEASON})$"),
    ("maxSeasonAmount", rf".*({LIMIT}|rate|amount).*\b({SEASON}).*"),
    ("maxSeasonAmount", rf".*({SEASON}) ({LIMIT}|rate|amount).*"),
    ("beeToxicity", r".*\b(bees?|honeybees?|pollinators?)\b.*"),
    ("toxicity", r"^((human|acute|mammalian|applicator) )?(toxicity|tox|hazard)( level| rating)?$"),
    ("toxicity", r"^(signal word|toxicidad)$"),
    ("restrictedUse", r"^(restricted( use)?( pesticide| product)?|rup)$"),
    ("organic", r"^((is|certified|approved for) )?(organic|omri|nop|orgánico)\b.*"),
    ("fieldEIQ", r"(field )?(use )?eiq( field use)?( rating| value)?"),
    ("scheme", r"^(group )?scheme$"),
    ("group", r"((frac|irac|moa|mode of action|resistance group) ?)+|^(group|grupo)( \w+)?$"),
    ("kind", r"^(kind|(pest )?(type|category)|pest kind|tipo)$"),
    (
        "efficacy",
        r"(efficacy|effectiveness|effect|eficacia|(control )?ratings?)( ratings?| \d+| scale)*",
    ),
    ("efficacy", r"^(control|performance|activity)$"),
    ("rateUnit", r"^rate units?$"),
    (
        "rateText",
        r"((application|app|label|use|product) )?(rates?( text)?|amount|dose|dosage|dosis)",
    ),
    ("product", PRODUCT),
    ("ingredient", INGREDIENT),
    ("crop", r"^(crops?|commodity|fruit|host|cultivo)( name| crop)?$"),
    ("pest", r"((pests?|diseases?|insects?|targets?|plaga|enfermedad)( or)? ?)+( controlled)?"),
]
COMPILED_PATTERNS = [(field, re.compile(rf"\b(?:{text})\b")) for field, text in HEADER_PATTERNS]
# These name a product only where no column says so more plainly.
GENERIC_PRODUCT = re.compile(
    r"^name$|\b(materials?|pesticides?|fungicides?|insecticides?|miticides?|chemicals?|treatment)\b"
    r"|^management options?$"
)
FILLER_WORDS = re.compile(
    rf"\b(\d+|s|a|ac|acre|per|in|of|on|for|to|vs|against|the|and|names?|codes?|groups?|no|number"
    r"|probable|relative|min|minimum|label|labeled|required|new|current|value|wait|time|period"
    r"|waiting|interval|after|last|application|wps"
    rf"|{HOUR_UNITS}|{DAY_UNITS}|{WEEK_UNITS}|{RATE_UNITS})\b"
)
FOOTNOTE_SUFFIX = re.compile(rf"[{FOOTNOTE_MARKS}]|(?<=[A-Za-z])\d\b")


class HeaderMatch(NamedTuple):
    field: ColumnField
    # The words that the field does not account for, such as "apple" in "PHI apple".
    qualifier: str


def get_header_words(header: str) -> str:
    """Return the lowercase words of `header`: "phiDays¹" and "PHI (days)" give "phi days"."""
    text = FOOTNOTE_SUFFIX.sub("", header[:MAX_HEADER_LENGTH])
    text = re.sub(r"(?<=[a-z]{3})(?=[A-Z])", " ", text)
    return " ".join(re.findall(r"[^\W_]+", text.casefold()))


def match_name_pair(header: str) -> HeaderMatch | None:
    """Recognize "Trade name (ingredient)" and "Active ingredient (example product)"."""
    outer_words, _, inner_words = map(get_header_words, header.partition("("))
    pairs: dict[ColumnField, tuple[str, str]] = {
        "productAndIngredient": (f"{PRODUCT}|{GENERIC_PRODUCT.pattern}", INGREDIENT),
        "ingredientAndProduct": (INGREDIENT, PRODUCT),
    }
    for field, (outer, inner) in pairs.items():
        if re.fullmatch(outer, outer_words) and re.search(rf"\b({inner})\b", inner_words):
            return HeaderMatch(field, "")
    return None


@lru_cache(maxsize=4096)
def match_short_header(header: str) -> HeaderMatch | None:
    if "(" in header and (pair_match := match_name_pair(header)):
        return pair_match
    words = get_header_words(header)
    for field, pattern in COMPILED_PATTERNS:
        if pattern.search(words):
            qualifier = " ".join(FILLER_WORDS.sub(" ", pattern.sub(" ", words)).split())
            return HeaderMatch(field, qualifier) if field else None
    return HeaderMatch("product", words) if GENERIC_PRODUCT.search(words) else None


def match_header(header: str) -> HeaderMatch | None:
    return match_short_header(header) if len(header) <= MAX_HEADER_LENGTH else None


def score_header(cells: list[str]) -> int:
    """Count the distinct fields that `cells` name. A title merged over a row names one."""
    return len({match.field for match in map(match_header, cells) if match})


def is_header(cells: list[str]) -> bool:
    return score_header(cells) >= 2


def find_crop_stems(qualifier: str) -> list[str]:
    """Return the crops that `qualifier` names, or nothing if it names a group of crops."""
    return [] if re.search(CROP_GROUPS, qualifier) else re.findall(rf"\b(?:{CROPS})", qualifier)


def find_header_scheme(header: str) -> Scheme | None:
    words = get_header_words(header).split()
    if ("frac" in words) == ("irac" in words):
        return None
    return "FRAC" if "frac" in words else "IRAC"


def find_header_kinds(header: str) -> set[PestKind]:
    words = get_header_words(header)
    patterns: dict[PestKind, str] = {
        "disease": r"\b(frac|disease|fungicide)",
        "insect": r"\b(irac|insect|miticide)",
    }
    return {kind for kind, pattern in patterns.items() if re.search(pattern, words)}
