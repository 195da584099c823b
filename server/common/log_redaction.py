"""Keeps tokens, signed URLs and row values (notes, coordinates) out of the logs."""

import logging
import re

JSON_WEB_TOKEN = re.compile(r"eyJ[\w-]+\.[\w-]+\.[\w-]*")
QUERY_STRING = re.compile(r"(?<=\?)[\w.%-]+=[^\s\"']*")
# PostgreSQL quotes the statement and the failing row, possibly over several lines, after these
# labels. The match ends where the next traceback section starts.
POSTGRESQL_ERROR_DETAIL = re.compile(
    r"(?:DETAIL|CONTEXT|LINE \d+): .*?"
    r"(?=\n+(?:Traceback \(|The above exception|During handling)|\Z)",
    re.DOTALL,
)


def redact_text(text: str) -> str:
    for pattern in (JSON_WEB_TOKEN, QUERY_STRING, POSTGRESQL_ERROR_DETAIL):
        text = pattern.sub("[redacted]", text)
    return text


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return redact_text(super().format(record))


def redact_record_arguments(record: logging.LogRecord) -> bool:
    """Logging filter for uvicorn's access log, which has its own formatter."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            redact_text(argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True
