from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

from fernpay.core.errors import DomainError


def run_concurrently(operations):
    """Start each operation in its own thread at once. Return each result or DomainError.

    The calling test needs `django_db(transaction=True)`.
    """
    barrier = Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        try:
            return operation()
        except DomainError as error:
            return error
        finally:
            connection.close()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))


def count_successes(results):
    return sum(not isinstance(result, DomainError) for result in results)
