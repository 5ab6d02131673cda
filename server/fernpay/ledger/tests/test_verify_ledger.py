import pytest
from django.core.management import CommandError, call_command

from fernpay.ledger.models import LedgerAccount
from fernpay.ledger.tasks import verify_ledger
from fernpay.ledger.tests.factories import credit_wallet
from fernpay.notifications.models import OperatorAlert


def corrupt_balance(user):
    credit_wallet(user, 500)
    LedgerAccount.objects.filter(id=user.wallet.available_account_id).update(balance_cents=501)


def test_command_passes_on_consistent_ledger(worker, capsys):
    credit_wallet(worker, 500)

    call_command("verify_ledger")

    assert "Every balance equals its transfers." in capsys.readouterr().out


def test_command_fails_on_difference(worker):
    corrupt_balance(worker)

    with pytest.raises(CommandError, match="balance_cents is 501, but its transfers sum to 500"):
        call_command("verify_ledger")


def test_task_alerts_operator_of_difference(worker):
    corrupt_balance(worker)

    verify_ledger()

    assert OperatorAlert.objects.get().subject == "Ledger check FAILED"
