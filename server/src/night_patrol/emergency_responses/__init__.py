"""A guard's preset message to the admins. Screens and the summary call it a quick response."""
