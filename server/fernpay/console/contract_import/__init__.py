"""Imports contracts from a spreadsheet, for the console and for `manage.py import_contracts`."""
