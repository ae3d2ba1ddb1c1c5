import { useState } from "react";
import { FlatList, Keyboard, RefreshControl, View } from "react-native";
import { useTheme } from "../../../theme/ThemeProvider";
import useBottomInset from "../../../utils/useBottomInset";
import Row from "../../atoms/Row/Row";
import SectionTitle from "../../atoms/SectionTitle/SectionTitle";
import Stack from "../../atoms/Stack/Stack";
import QueryState from "../QueryState/QueryState";
import useStyles from "./styles";
import toRows from "./toRows";

/**
 * A long list of cards, in two columns on a wide screen.
 * items, renderItem(item): each item has an `id`
 * query:     the RTK query behind them, plain or infinite, for loading, errors, paging and refresh
 * sectionOf: optional `(item) => title`
 * empty:     what to show when there is nothing
 */
const CardList = ({
  items,
  renderItem,
  query,
  sectionOf,
  empty,
  header,
  singleColumn,
  onRefresh = query?.refetch,
  endRoom = 0,
  ...props
}) => {
  const styles = useStyles();
  const theme = useTheme();
  const bottomInset = useBottomInset();
  const [refreshing, setRefreshing] = useState(false);
  const columns = singleColumn ? 1 : theme.columns;

  const refresh = async () => {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  };
  const loadMore = () => {
    if (query?.hasNextPage && !query.isFetching && !query.isError)
      query.fetchNextPage();
  };

  const renderRow = ({ item: { title, cells } }) => (
    <Stack gap={8} style={styles.line}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Row gap={10} style={styles.cells}>
        {Array.from({ length: columns }, (_, column) => (
          <View key={cells[column]?.id ?? column} style={styles.cell}>
            {cells[column] && renderItem(cells[column])}
          </View>
        ))}
      </Row>
    </Stack>
  );

  const isUnanswered = query && !query.currentData;
  return (
    <FlatList
      data={toRows(items, columns, sectionOf)}
      keyExtractor={({ cells }) => String(cells[0].id)}
      renderItem={renderRow}
      ListHeaderComponent={
        header && <Stack style={styles.line}>{header}</Stack>
      }
      ListEmptyComponent={isUnanswered ? <QueryState query={query} /> : empty}
      ListFooterComponent={
        items.length > 0 && query?.hasNextPage ? (
          <QueryState query={query} />
        ) : null
      }
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={theme.colours.brand}
            colors={[theme.colours.brand]}
            progressBackgroundColor={theme.colours.card}
          />
        )
      }
      onEndReached={loadMore}
      initialNumToRender={5}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[
        styles.content,
        singleColumn && styles.narrow,
        { paddingBottom: bottomInset + endRoom },
      ]}
      {...props}
    />
  );
};

export default CardList;
