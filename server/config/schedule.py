"""Periodic tasks by name. Each one is idempotent and catches up after a missed run."""

from celery.schedules import crontab

EVERY_MINUTE = crontab()

# Tasks that depend on a worker's calendar date run hourly, to follow every time zone.
PERIODIC_TASKS = {
    "fernpay.notifications.tasks.deliver_pending_notifications": EVERY_MINUTE,
    "fernpay.notifications.tasks.check_push_receipts": crontab(minute="*/15"),
    "fernpay.withdrawals.tasks.submit_pending_payouts": EVERY_MINUTE,
    "fernpay.withdrawals.tasks.poll_payouts": EVERY_MINUTE,
    "fernpay.withdrawals.tasks.notify_overdue_withdrawals": crontab(minute=5),
    "fernpay.contracts.tasks.send_pending_invitations": EVERY_MINUTE,
    "fernpay.payroll.tasks.resume_payroll_runs": EVERY_MINUTE,
    "fernpay.payroll.tasks.release_held_pay": EVERY_MINUTE,
    "fernpay.auto_withdrawals.tasks.run_auto_withdrawals": EVERY_MINUTE,
    "fernpay.fx.tasks.refresh_rates": crontab(minute="*/10"),
    "fernpay.cards.tasks.release_expired_authorizations": crontab(minute=10),
    "fernpay.cards.tasks.renew_expiring_cards": crontab(minute=15),
    "fernpay.contracts.tasks.end_expired_contracts": crontab(minute=20),
    "fernpay.insurance.tasks.renew_policies": crontab(minute=25),
    "fernpay.privacy.tasks.process_deletion_requests": crontab(minute=30),
    "fernpay.core.tasks.delete_expired_console_sessions": crontab(hour=3, minute=35),
    "fernpay.ledger.tasks.verify_ledger": crontab(hour=3, minute=40),
}
