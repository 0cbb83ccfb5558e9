"""The columns, import and export of each kind of table."""
