def unwrap_flowed_text(text: str, *, delete_space: bool) -> str:
    """Join the soft line breaks of format=flowed text (RFC 3676). `delete_space` is its DelSp parameter."""
    paragraphs: list[tuple[int, list[str]]] = []
    continues_paragraph = False
    for line in text.split("\n"):
        unquoted_line = line.lstrip(">")
        quote_depth = len(line) - len(unquoted_line)
        content = unquoted_line.removeprefix(" ")
        is_signature_separator = content == "-- "
        if not continues_paragraph or quote_depth != paragraphs[-1][0] or is_signature_separator:
            paragraphs.append((quote_depth, []))
        continues_paragraph = content.endswith(" ") and not is_signature_separator
        paragraphs[-1][1].append(content[:-1] if continues_paragraph and delete_space else content)
    return "\n".join((">" * depth + " " if depth else "") + "".join(lines) for depth, lines in paragraphs)
