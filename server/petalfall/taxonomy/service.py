"""Lookup of scientific names in the bundled list of GBIF Backbone keys."""

import csv
import re
from functools import cache
from importlib.resources import files
from typing import NamedTuple

from rapidfuzz import fuzz, process

from petalfall.taxonomy.schemas import TaxonMatch

MIN_SUGGESTION_SCORE = 85
# Markers of a lower rank, a group or several species. The species key does not identify these.
QUALIFIERS = {"bv", "complex", "f", "pv", "sp", "spp", "ssp", "subsp", "var"}
# Lowercase words that occur in an author citation.
AUTHOR_PARTICLES = {"al", "and", "de", "der", "du", "emend", "et", "ex", "in", "la", "van", "von"}


class Taxon(NamedTuple):
    key: int
    name: str


@cache
def load_taxa() -> dict[str, Taxon]:
    """Return the taxa by case-folded name."""
    lines = files("petalfall.taxonomy").joinpath("taxa.csv").read_text("utf-8").splitlines()
    taxa = [Taxon(int(row["taxon_key"]), row["name"]) for row in csv.DictReader(lines)]
    return {taxon.name.casefold(): taxon for taxon in taxa}


def is_author_citation(text: str) -> bool:
    """Return whether `text`, which follows a binomial, is empty or only cites its author."""
    words = re.findall(r"[^\W\d_]{2,}|^f(?=\.)", text)
    if any(word.casefold() in QUALIFIERS for word in words):
        return False
    # Without capitals, only a parenthesis, an abbreviation or a year marks the text as a citation.
    if text.islower() and re.search(r"^\(|^\w+\.$|\d{4}$", text):
        return True
    # Any other lowercase word is an epithet: a subspecies, or a second species.
    return not any(word.islower() and word not in AUTHOR_PARTICLES for word in words)


def match_taxon(name: str) -> TaxonMatch:
    taxa = load_taxa()
    words = name.replace("(", " (").split()
    binomial = " ".join(words[:2]).rstrip(",").casefold()
    if binomial in taxa and is_author_citation(" ".join(words[2:])):
        return TaxonMatch(taxon_key=taxa[binomial].key, matched=True)
    nearest = process.extractOne(
        binomial, list(taxa), scorer=fuzz.ratio, score_cutoff=MIN_SUGGESTION_SCORE
    )
    if nearest is None:
        return TaxonMatch(taxon_key=None, matched=False)
    return TaxonMatch(taxon_key=None, matched=False, suggested_name=taxa[nearest[0]].name)
