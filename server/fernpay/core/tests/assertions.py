import pytest

from fernpay.core.errors import DomainError


def raises_domain_error(expected_code):
    return pytest.raises(DomainError, check=lambda error: error.code == expected_code)
