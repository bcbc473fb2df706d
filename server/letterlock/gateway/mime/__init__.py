"""A tolerant MIME parser.

The standard library's `email` parser copies a message line by line, which costs seconds and ten times the message size
for a large attachment, and it misparses many common syntax errors. These modules work on views of the received bytes.
"""
