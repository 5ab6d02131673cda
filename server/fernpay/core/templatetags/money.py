from django import template

from fernpay.core.money import format_money

register = template.Library()
register.filter("money", format_money)
