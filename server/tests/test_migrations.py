from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from quebao.tables import metadata


def test_migrations_match_the_models(resources):
    with resources.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []
