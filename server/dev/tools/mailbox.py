"""The mail that the server has sent: an inbox page, and a lookup for end-to-end tests."""

import email.policy
import re
from dataclasses import asdict, dataclass
from datetime import UTC, datetime
from email.message import EmailMessage
from itertools import islice
from pathlib import Path

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import path
from rest_framework.request import Request
from rest_framework.response import Response

from dev.tools.workers import DevAPIView

MAX_MESSAGE_COUNT = 50
URL_PATTERN = re.compile(r"https?://\S+")


@dataclass(frozen=True)
class StoredMessage:
    to: str
    subject: str
    time: datetime
    text: str
    html: str
    links: list[str]


def list_messages(recipient: str) -> list[StoredMessage]:
    """Return the newest messages to `recipient`, or to anyone if it is empty."""
    paths = (settings.DATA_DIRECTORY / "mail").glob("new/*")
    newest_first = sorted(paths, key=lambda file_path: file_path.stat().st_mtime_ns, reverse=True)
    address = recipient.strip().lower()
    messages = (
        message
        for message in map(read_message, newest_first)
        if address in ("", message.to.lower())
    )
    return list(islice(messages, MAX_MESSAGE_COUNT))


def read_message(file_path: Path) -> StoredMessage:
    message = email.message_from_bytes(file_path.read_bytes(), policy=email.policy.default)
    text = get_body(message, "plain")
    return StoredMessage(
        to=str(message["To"]),
        subject=str(message["Subject"]),
        time=datetime.fromtimestamp(file_path.stat().st_mtime, UTC),
        text=text,
        html=get_body(message, "html"),
        links=URL_PATTERN.findall(text),
    )


def get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body([subtype])
    return str(part.get_content()) if part else ""


def show_inbox(request: HttpRequest) -> HttpResponse:
    recipient = request.GET.get("to", "")
    context = {"recipient": recipient, "stored_messages": list_messages(recipient)}
    return render(request, "dev/mailbox.html", context)


class MessagesView(DevAPIView):
    def get(self, request: Request) -> Response:
        messages = list_messages(request.query_params.get("to", ""))
        return Response([asdict(message) for message in messages])


urlpatterns = [path("mail", show_inbox), path("mail/messages", MessagesView.as_view())]
