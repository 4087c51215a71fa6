"""Accounts and sessions for the Katovolt app."""
