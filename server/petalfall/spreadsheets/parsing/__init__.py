"""Turns a grid into typed entries, without reference to a catalog."""
