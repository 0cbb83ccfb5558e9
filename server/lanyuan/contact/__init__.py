"""The company's contact details."""
