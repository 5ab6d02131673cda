from django_filters import rest_framework as filters

from fernpay.payroll.models import Payslip


class PayslipFilter(filters.FilterSet):
    paydayFrom = filters.DateFilter("run__payday", "gte")  # noqa: N815
    paydayTo = filters.DateFilter("run__payday", "lte")  # noqa: N815

    class Meta:
        model = Payslip
        fields: list[str] = []
