"""Translation of Pydantic's errors into the API's stable issue codes."""

from pydantic_core import ErrorDetails

from petalfall.errors import Issue

MAX_ISSUE_COUNT = 100

ISSUE_CODES = {
    "missing": "required",
    "blank": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than_equal": "too_small",
    "less_than_equal": "too_large",
    "literal_error": "invalid_choice",
    "string_pattern_mismatch": "invalid_format",
}
LIMIT_CONTEXT_KEYS = ("min_length", "max_length", "ge", "le")


def convert_validation_error(error: ErrorDetails) -> Issue:
    context = error.get("ctx", {})
    return Issue(
        code=ISSUE_CODES.get(error["type"], "invalid_value"),
        message=error["msg"],
        field=".".join(map(str, error["loc"])) or None,
        limit=next((context[key] for key in LIMIT_CONTEXT_KEYS if key in context), None),
    )
