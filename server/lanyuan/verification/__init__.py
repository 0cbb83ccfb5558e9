"""Cup codes and the authenticity check."""
