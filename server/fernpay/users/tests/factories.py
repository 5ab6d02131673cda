import factory
from factory.django import DjangoModelFactory

from fernpay.users.models import StaffUser, User


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    google_subject = factory.Sequence(lambda index: f"subject-{index}")
    email = factory.Sequence(lambda index: f"worker{index}@example.com")
    is_email_confirmed = True
    full_name = "Amara Okafor"
    country = "GB"


class StaffUserFactory(DjangoModelFactory):
    class Meta:
        model = StaffUser

    email = factory.Sequence(lambda index: f"staff{index}@example.com")
    full_name = "Priya Raman"
