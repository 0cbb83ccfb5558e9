"""The figures on the Me tab."""
