import os
import uuid
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url


@contextmanager
def create_database(directory):
    """Yield the URL of an empty database.

    It is a new schema at PETALFALL_TEST_DATABASE_URL if that is set, else SQLite in `directory`.
    """
    name = f"test_{uuid.uuid4().hex}"
    address = os.environ.get("PETALFALL_TEST_DATABASE_URL")
    if not address:
        yield f"sqlite:///{directory / name}.sqlite"
        return
    url = make_url(address).set(drivername="postgresql")
    with psycopg.connect(url.render_as_string(hide_password=False), autocommit=True) as connection:
        connection.execute(f"CREATE SCHEMA {name}")
        try:
            schema_url = url.update_query_dict({"options": f"-csearch_path={name}"})
            yield schema_url.render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP SCHEMA {name} CASCADE")
