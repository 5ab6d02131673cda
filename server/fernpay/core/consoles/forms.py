import uuid
from typing import Any

from django import forms
from unfold import widgets

from fernpay.core.amount_parser import parse_amount
from fernpay.core.currencies import USD
from fernpay.core.errors import DomainError

STYLED_WIDGETS: dict[type[forms.Widget], type[forms.Widget]] = {
    forms.TextInput: widgets.UnfoldAdminTextInputWidget,
    forms.EmailInput: widgets.UnfoldAdminEmailInputWidget,
    forms.NumberInput: widgets.UnfoldAdminDecimalFieldWidget,
    forms.CheckboxInput: widgets.UnfoldBooleanWidget,
    forms.ClearableFileInput: widgets.UnfoldAdminFileFieldWidget,
}


class StyledForm(forms.Form):
    """A form whose default widgets are replaced with those of django-unfold."""

    half_width_fields: list[str] = []

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for field in self.fields.values():
            field.widget = style_widget(field.widget)


class ActionForm(StyledForm):
    """The input of a console action. Without further fields it is a confirmation."""

    idempotency_key = forms.UUIDField(widget=forms.HiddenInput)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["idempotency_key"] = uuid.uuid4()

    def add_domain_error(self, error: DomainError) -> None:
        self.add_error(error.field if error.field in self.fields else None, error.reason)


class UsdAmountField(forms.CharField):
    """Cleans a typed dollar amount to cents."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=40, **kwargs)

    def clean(self, value: Any) -> int | None:
        text = super().clean(value)
        return clean_amount(text, USD) if text else None


def clean_amount(text: str, currency: str) -> int:
    """Return the minor units in `text`. The consoles are in English, where a comma groups."""
    try:
        return parse_amount(text, currency=currency, group_separator=",")
    except DomainError as error:
        raise forms.ValidationError(error.reason) from error


def style_widget(widget: forms.Widget) -> Any:
    if type(widget) is forms.Select:
        return widgets.UnfoldAdminSelectWidget(widget.attrs, choices=widget.choices)
    if type(widget) is forms.DateInput:
        attributes = {**widget.attrs, "type": "date", "class": " ".join(widgets.INPUT_CLASSES)}
        return forms.DateInput(attributes, format="%Y-%m-%d")
    if type(widget) is forms.Textarea:
        return widgets.UnfoldAdminTextareaWidget({**widget.attrs, "rows": 3})
    styled_class = STYLED_WIDGETS.get(type(widget))
    return styled_class(attrs=widget.attrs) if styled_class else widget
