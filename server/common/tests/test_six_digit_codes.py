import pytest
from rest_framework.exceptions import ValidationError

from common.six_digit_codes import SixDigitCodeField


@pytest.mark.parametrize("text", ["012345", " 012 345\n", "012-345", "\uff10\uff11\uff12345"])
def test_normalizes_a_typed_code(text):
    assert SixDigitCodeField().run_validation(text) == "012345"


@pytest.mark.parametrize("text", ["12345", "1234567", "12345a"])
def test_rejects_a_code_that_is_not_six_digits(text):
    with pytest.raises(ValidationError, match="Enter the 6-digit code"):
        SixDigitCodeField().run_validation(text)
