"""Turns the bytes of a CSV or XLSX file into a grid of text cells."""
