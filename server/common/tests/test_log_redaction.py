import logging

import pytest
from django.db import IntegrityError

from accounts.models import User
from accounts.tests.factories import create_access_token
from common.log_redaction import RedactingFormatter, redact_record_arguments, redact_text

PRIVATE_TEXT = "Left knee\n\nhurts"


def test_redacts_a_token(user):
    assert redact_text(f"Bearer {create_access_token(user)}") == "Bearer [redacted]"


def test_redacts_the_signature_of_a_url():
    text = 'Cannot reach "https://store.test/clip.mp4?X-Amz-Expires=60&X-Amz-Signature=abc"'

    assert redact_text(text) == 'Cannot reach "https://store.test/clip.mp4?[redacted]"'


def test_redacts_the_row_in_a_database_error_and_keeps_the_cause(user):
    with pytest.raises(IntegrityError) as raised:
        User.objects.update(goals=PRIVATE_TEXT, reminder_day=-1)
    record = logging.makeLogRecord({"exc_info": (raised.type, raised.value, raised.tb)})

    output = RedactingFormatter().format(record)

    assert "hurts" in str(raised.value)
    assert "hurts" not in output
    assert "django.db.utils.IntegrityError: new row" in output


def test_redacts_the_query_string_in_the_access_log():
    record = logging.makeLogRecord({"msg": "%s %d", "args": ("/objects/1?signature=abc", 200)})

    redact_record_arguments(record)

    assert record.getMessage() == "/objects/1?[redacted] 200"
