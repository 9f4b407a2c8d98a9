"""Editor accounts, sign-in and route protection."""
