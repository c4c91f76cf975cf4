"""Streams the formatted text of a workbook, keeping superscripts and strikethrough visible."""

from collections.abc import Callable
from typing import IO
from xml.parsers import expat

from openpyxl.utils.escape import unescape

from petalfall.spreadsheets.text import format_superscript

# The combining long stroke, which follows each struck character.
STRIKE_MARK = "\u0336"


def refuse_entity(*_: object) -> None:
    raise ValueError("A workbook part must not declare XML entities")


def parse_xml(
    source: IO[bytes],
    start_element: Callable[[str, dict[str, str]], None],
    add_text: Callable[[str], None] | None = None,
    end_element: Callable[[str], None] | None = None,
) -> None:
    """Stream `source` to the handlers. `start_element` gets names without a namespace prefix."""
    parser = expat.ParserCreate()
    parser.buffer_text = True
    parser.StartElementHandler = lambda name, attributes: start_element(
        name.rpartition(":")[2], attributes
    )
    parser.EndElementHandler = end_element
    parser.CharacterDataHandler = add_text
    parser.EntityDeclHandler = refuse_entity
    parser.ParseFile(source)


class RunFormatter:
    """Tracks the format of the current text run while a string's elements are streamed."""

    def __init__(self) -> None:
        self.is_in_run = self.is_in_text = False
        self._is_superscript = self._is_struck = self._is_phonetic = False

    def start_element(self, name: str, attributes: dict[str, str]) -> None:
        self.is_in_text = name == "t" and not self._is_phonetic
        if name in ("si", "is", "r"):
            self.is_in_run = name == "r"
            self._is_superscript = self._is_struck = self._is_phonetic = False
        elif name == "rPh":
            self._is_phonetic = True
        elif name == "vertAlign":
            self._is_superscript = attributes.get("val") == "superscript"
        elif name == "strike":
            self._is_struck = attributes.get("val") not in ("0", "false")

    def end_element(self, _name: str) -> None:
        self.is_in_text = False

    def format_text(self, text: str) -> str:
        """A raised "2" after "14" must not give "142", nor a struck "7" before it "714"."""
        if self._is_struck:
            return text.strip() and STRIKE_MARK.join(text) + STRIKE_MARK
        return format_superscript(text) if self._is_superscript else text


def read_shared_strings(source: IO[bytes]) -> list[str]:
    strings: list[str] = []
    runs: list[str] = []
    formatter = RunFormatter()

    def end_string() -> None:
        strings.append(unescape("".join(runs)) if runs else "")
        runs.clear()

    def start_element(name: str, attributes: dict[str, str]) -> None:
        formatter.start_element(name, attributes)
        if name == "si":
            end_string()

    def add_text(text: str) -> None:
        if formatter.is_in_text:
            runs.append(formatter.format_text(text))

    parse_xml(source, start_element, add_text, formatter.end_element)
    end_string()
    # The first `si` element ends a string that precedes it.
    return strings[1:]
