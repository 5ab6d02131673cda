from fernpay.ocr.layout import TextBox, group_lines


def build_box(text, *, left, center_y):
    return TextBox(text, score=1, left=left, right=left + 80, center_y=center_y, height=20)


def test_offset_prices_stay_with_their_labels():
    boxes = [
        build_box("9.00", left=300, center_y=8),
        build_box("20.00", left=300, center_y=26),
        build_box("Total", left=0, center_y=0),
        build_box("Cash", left=0, center_y=18),
    ]

    assert [line.text for line in group_lines(boxes)] == ["Total  9.00", "Cash  20.00"]


def test_overlapping_boxes_in_one_column_are_separate_lines():
    boxes = [build_box("Tea", left=0, center_y=0), build_box("Cake", left=0, center_y=10)]

    assert len(group_lines(boxes)) == 2
