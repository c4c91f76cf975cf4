"""Matches entries to the rows of a catalog and derives the row changes."""
