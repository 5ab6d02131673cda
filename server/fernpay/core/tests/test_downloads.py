from fernpay.core.downloads import render_csv


def test_render_csv_escapes_formula():
    assert render_csv(["name"], [["=SUM(A1)"]]).splitlines()[1] == b"'=SUM(A1)"


def test_render_csv_keeps_negative_number():
    assert render_csv(["amount"], [["-12.40"]]).splitlines()[1] == b"-12.40"
