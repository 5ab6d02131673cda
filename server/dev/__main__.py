"""Starts the development server: creates the database, migrates it and seeds it once."""

import argparse
import os
import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack, suppress

import django
import psycopg
from django.conf import settings
from django.core.management import call_command

from dev.database import create_database


def prepare_database(*, replace: bool) -> None:
    from dev.seed import seed_once  # Models can be imported only after django.setup().

    try:
        create_database(replace=replace)
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("This PostgreSQL role may not create databases: grant it CREATEDB and try again.")
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2].strip()
        sys.exit(f"Cannot connect to PostgreSQL ({cause}): start it, or set DATABASE_URL.")
    if replace:
        shutil.rmtree(settings.DATA_DIRECTORY, ignore_errors=True)
    call_command("migrate", verbosity=0)
    seed_once()


def run_processes(*, use_reloader: bool) -> None:
    host = "0.0.0.0" if settings.LISTEN_ON_LAN else "127.0.0.1"  # noqa: S104
    server_command = [sys.executable, "manage.py", "runserver", f"{host}:{settings.SERVER_PORT}"]
    worker_command = [sys.executable, "-m", "celery", "--app=config", "--quiet", "worker"]
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as stack, suppress(KeyboardInterrupt):
        if settings.REDIS_URL:
            stack.callback(subprocess.Popen([*worker_command, "--pool=solo"]).terminate)
        server = subprocess.Popen(server_command + ([] if use_reloader else ["--noreload"]))
        stack.callback(server.terminate)
        sys.exit(server.wait())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--replace-database", action="store_true", help="start from a new seed")
    parser.add_argument("--no-reload", action="store_true", help="do not watch the source files")
    parser.add_argument("--quiet", action="store_true", help="log errors only")
    arguments = parser.parse_args()

    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    if arguments.quiet:
        os.environ["LOG_LEVEL"] = "ERROR"
    django.setup()
    prepare_database(replace=arguments.replace_database)
    run_processes(use_reloader=not arguments.no_reload)


if __name__ == "__main__":
    main()
