/** Lays items out in rows of `columns`. A new section starts a new row, which carries its title. */
const toRows = (items, columns, sectionOf = () => null) => {
  const rows = [];
  let section = null;
  for (const item of items) {
    const title = sectionOf(item);
    const last = rows[rows.length - 1];
    if (last && title === section && last.cells.length < columns)
      last.cells.push(item);
    else rows.push({ title: title === section ? null : title, cells: [item] });
    section = title;
  }
  return rows;
};

export default toRows;
