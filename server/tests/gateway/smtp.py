def start_data(smtp_client, sender, recipient):
    smtp_client.mail(sender)
    smtp_client.rcpt(recipient)
    smtp_client.docmd("DATA")
