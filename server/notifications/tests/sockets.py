TIMEOUT_SECONDS = 10


async def receive_frame(socket):
    return await socket.receive_output(TIMEOUT_SECONDS)


async def receive_message(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def exchange_message(socket, message):
    await socket.send_json_to(message)
    return await receive_message(socket)
