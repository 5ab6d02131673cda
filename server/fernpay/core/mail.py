from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string


def build_email(
    *, to: str, subject: str, body: str, action_label: str = "", action_url: str = ""
) -> EmailMultiAlternatives:
    """Return a message in text and branded HTML. `subject` and `body` are plain text."""
    context = {
        "subject": subject,
        "body": body,
        "action_label": action_label,
        "action_url": action_url,
        "support_email": settings.SUPPORT_EMAIL,
    }
    message = EmailMultiAlternatives(
        subject=" ".join(subject.split()),
        body=render_to_string("core/email.txt", context),
        to=[to],
    )
    message.attach_alternative(render_to_string("core/email.html", context), "text/html")
    return message
