from letterlock.feature import Feature

feature = Feature()
