from tests.support.owner import read_json

QUARTER = {"startDate": "2027-01-01", "endDate": "2027-03-31"}


async def get_report(owner, name, **params):
    return read_json(await owner.get(f"/reports/{name}", **params))


async def list_all_documents(owner, name, **params):
    """Return the rows of every page of a drill-down."""
    page = await get_report(owner, name, **params)
    documents = page["documents"]
    while page["nextCursor"] is not None:
        page = await get_report(owner, name, **params, cursor=page["nextCursor"])
        documents += page["documents"]
    return documents
