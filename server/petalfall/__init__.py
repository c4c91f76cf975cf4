"""Publishing server for the Petalfall pest and disease reference."""
