from fernpay.core.mail import build_email


def test_build_email_escapes_html():
    message = build_email(to="amara@example.com", subject="Paid", body="<b>Acme</b>")

    assert "&lt;b&gt;Acme&lt;/b&gt;" in message.alternatives[0].content


def test_build_email_keeps_subject_on_one_line():
    message = build_email(to="amara@example.com", subject="Acme\nBcc: x@example.com", body="")

    assert message.message()["Subject"] == "Acme Bcc: x@example.com"
